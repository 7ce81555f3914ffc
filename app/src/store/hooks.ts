import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import type { PlatformApi } from '../services/api/PlatformApi';
import type { RootState } from './rootReducer';

export type AppDispatch = ThunkDispatch<RootState, PlatformApi, UnknownAction>;

/** `(dispatch, getState, api) => …` */
export type AppThunk<Result = Promise<void>> = ThunkAction<Result, RootState, PlatformApi, UnknownAction>;

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

import { createContext, type ReactNode } from 'react';
import { Pill } from './Pill';

/** An app's stage in its pipeline, such as `staging` or `production`. */
export type Stage = string;

/** The app that a screen is about, so that every header and question on it can show the stage. */
export const ShownAppContext = createContext<{ name: string; stage?: Stage | undefined } | undefined>(
  undefined,
);

/** Only production is filled, so that it never looks like another stage. */
export function StagePill({ stage }: { stage: Stage }): ReactNode {
  return <Pill label={stage} tone={stage === 'production' ? 'neutral' : undefined} />;
}

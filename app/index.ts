import './src/services/configureZod';
import { registerRootComponent } from 'expo';
import { Root } from './src/Root';

registerRootComponent(Root);

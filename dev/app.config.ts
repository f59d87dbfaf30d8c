// Expo compiles only this file; tsx lets it import other TypeScript files.
import 'tsx/cjs';
import { createAppConfig } from '../app.config';

export default createAppConfig('..');

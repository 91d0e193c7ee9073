import { exitWithError } from './exitWithError';
import { startDevServer } from './startDevServer';

startDevServer().catch(exitWithError);

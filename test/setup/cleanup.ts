import { runCleanups } from '../fixtures/cleanups';

afterEach(runCleanups);

import { AppDependencies } from '../../types/dependencies';

export async function recoverRecordings(_dependencies: AppDependencies): Promise<void> {}

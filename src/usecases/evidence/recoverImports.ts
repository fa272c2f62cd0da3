import { AppDependencies } from '../../types/dependencies';

export async function recoverImports(_dependencies: AppDependencies): Promise<void> {}

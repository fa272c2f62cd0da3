import { copyFile, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, parse } from 'node:path';
import { DEFAULT_REPORT_OPTIONS, EXHIBIT_FAILURE_LABELS } from '../../src/constants/reports';
import { getCaseCounts, insertCase } from '../../src/repositories/caseRepository';
import { AppDependencies } from '../../src/types/dependencies';
import { Report, REPORT_SECTIONS } from '../../src/types/report';
import { createReport } from '../../src/usecases/reports/createReport';
import { generateReport } from '../../src/usecases/reports/generateReport';
import { startApp } from '../../src/usecases/startup/startApp';
import { formatEvidenceNumber } from '../../src/utils/format';
import { resolveDataPath } from '../../src/utils/paths';
import { buildCase } from '../../test/builders';
import { createChromiumRenderer } from '../node/chromiumRenderer';
import { createNodeServices } from '../node/createNodeServices';
import { describeError, importInput } from './importInput';
import { CommandArguments, parseArguments } from './parseArguments';

async function copyVolumes(
  { fileStore }: AppDependencies,
  { volumes }: Report,
  { inputPaths, outputPath }: CommandArguments,
): Promise<void> {
  const { dir, name, ext } = parse(outputPath);
  await mkdir(dir, { recursive: true });
  for (const [index, { fileUri }] of volumes.entries()) {
    const path = index === 0 ? outputPath : join(dir, `${name}-${index + 1}${ext}`);
    if (inputPaths.includes(path)) {
      throw new Error(`--output would overwrite the input ${path}`);
    }
    await copyFile(resolveDataPath(fileStore, fileUri), path);
  }
}

async function runCommand(dependencies: AppDependencies, args: CommandArguments): Promise<void> {
  const record = buildCase({ title: 'Imported files' });
  const caseId = record.id;
  await insertCase(dependencies.database, record);
  for (const path of args.inputPaths) {
    const line = await importInput(dependencies, { caseId, path, dateOrder: args.dateOrder });
    console.log(JSON.stringify(line));
  }
  if ((await getCaseCounts(dependencies.database, caseId)).evidenceCount === 0) {
    throw new Error('no INPUT could be imported, so no report was written');
  }

  const options = { ...DEFAULT_REPORT_OPTIONS, sections: [...REPORT_SECTIONS] };
  const reportId = await createReport(dependencies, { caseId, options });
  const report = await generateReport(dependencies, reportId);
  await copyVolumes(dependencies, report, args);
  for (const { number, reason } of report.failedExhibits) {
    console.error(
      `${formatEvidenceNumber(number)} not attached: ${EXHIBIT_FAILURE_LABELS[reason]}`,
    );
  }
}

async function main(): Promise<void> {
  // npm runs a script in the project root, and names the caller's directory in INIT_CWD.
  const args = parseArguments(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd());
  const rootDirectory = await mkdtemp(join(tmpdir(), 'daybinder-report-'));
  const renderer = createChromiumRenderer();
  try {
    const dependencies = await startApp(createNodeServices(rootDirectory, renderer));
    await runCommand(dependencies, args).finally(dependencies.database.close);
  } finally {
    await rm(rootDirectory, { recursive: true });
    await renderer.close();
  }
}

main().catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});

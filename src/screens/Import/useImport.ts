import { useState } from 'react';
import type { FilePort, LocalFile } from '../../device/ports';
import { useAppStores } from '../../hooks/useAppStores';
import { type Job, useJob } from '../../hooks/useJob';
import { t } from '../../i18n';
import { ImportFileError } from '../../rules/import/limits';
import { buildBestRequest, findSheetProblem } from '../../rules/import/request';
import type {
  ImportPreview,
  ImportRequest,
  Sheet,
} from '../../rules/import/types';
import { importRows } from '../../services/import/commands';
import { previewImport } from '../../services/import/previewImport';
import { readSpreadsheet } from '../../services/import/readSpreadsheet';
import type { JobControl } from '../../services/ProgressReporter';
import type { ImportListName } from '../../types/routes';

export interface ChosenFile {
  name: string;
  /** Empty if there is a `problem`. */
  sheets: Sheet[];
  problem?: string;
}

type ImportStep = 'reading' | 'checking' | 'saving';

interface ImportState {
  file: ChosenFile | null;
  request: ImportRequest | null;
  /** While `job` runs, it may belong to the previous request. */
  preview: ImportPreview | null;
  job: Job;
  step: ImportStep;
  chooseFile(): Promise<void>;
  changeRequest(request: ImportRequest): Promise<void>;
  /** Resolves to true if the rows were saved. */
  saveRows(request: ImportRequest): Promise<boolean>;
}

/** Removes the picker's copy, which is not encrypted. */
async function readChosenFile(
  files: FilePort,
  { name, path }: LocalFile,
  control: JobControl,
): Promise<ChosenFile> {
  try {
    return { name, sheets: await readSpreadsheet(files, path, control) };
  } catch (error) {
    if (error instanceof ImportFileError) {
      return { name, sheets: [], problem: error.message };
    }
    throw error;
  } finally {
    await files.remove(path);
  }
}

/** The screen must start no action while `job` runs. */
export function useImport(listName: ImportListName | undefined): ImportState {
  const { services, commands, notices } = useAppStores();
  const { documents, files } = services.device;
  const job = useJob({
    failureTitle: t('importing.failed'),
    cancelled: t('importing.cancelled'),
  });
  const [step, setStep] = useState<ImportStep>('reading');
  const [file, setFile] = useState<ChosenFile | null>(null);
  const [request, setRequest] = useState<ImportRequest | null>(null);
  const [preview, setPreview] = useState<ImportPreview | null>(null);

  async function changeRequest(nextRequest: ImportRequest): Promise<void> {
    setRequest(nextRequest);
    setStep('checking');
    const actor = findSheetProblem(nextRequest)
      ? null
      : await commands.authorize(importRows.access);
    setPreview(
      actor &&
        (await job.run((control) =>
          previewImport(services, actor, nextRequest, control),
        )),
    );
  }

  async function chooseFile(): Promise<void> {
    const actor = await commands.authorize(importRows.access);
    const pickedFile = actor && (await documents.pickFile());
    setStep('reading');
    const nextFile =
      pickedFile &&
      (await job.run((control) => readChosenFile(files, pickedFile, control)));
    if (nextFile) {
      setFile(nextFile);
      setRequest(null);
      setPreview(null);
      if (!nextFile.problem) {
        await changeRequest(buildBestRequest(nextFile.sheets, listName));
      }
    }
  }

  async function saveRows(finalRequest: ImportRequest): Promise<boolean> {
    setStep('saving');
    const result = await job.run((control) =>
      commands.run(importRows, { request: finalRequest, control }),
    );
    if (result) {
      notices.show(t('importing.finished', result.value));
    }
    return result !== null;
  }

  return {
    file,
    request,
    preview,
    job,
    step,
    chooseFile,
    changeRequest,
    saveRows,
  };
}

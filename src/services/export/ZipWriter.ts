import JSZip from 'jszip';
import { yieldToEventLoop } from '../../utils/async';

/**
 * jszip's public API wants each file whole in memory. Streaming input goes
 * through its internal worker, so the version is pinned and a test covers it.
 */
interface InputWorker {
  isPaused: boolean;
  push(chunk: { data: Uint8Array; meta: { percent: number } }): void;
  end(): void;
}

interface InternalZipEntry {
  _data: unknown;
  _decompressWorker(): InputWorker;
}

function addStreamedEntry(zip: JSZip, fileName: string): InputWorker {
  // The content never resolves, so the worker emits only what is pushed to it.
  zip.file(fileName, new Promise<Uint8Array>(() => {}), { binary: true });
  const entry = zip.file(fileName) as unknown as InternalZipEntry;
  const worker = entry._decompressWorker();
  entry._data = worker;
  return worker;
}

/**
 * Writes a ZIP chunk by chunk. Entries are filled in the order of `fileNames`.
 */
export class ZipWriter {
  private readonly workers: InputWorker[];
  private readonly outputChunks: Uint8Array[] = [];
  private failure: Error | null = null;

  constructor(
    fileNames: readonly string[],
    private readonly writeOutput: (chunks: Uint8Array[]) => Promise<void>,
  ) {
    const zip = new JSZip();
    this.workers = fileNames.map((fileName) => addStreamedEntry(zip, fileName));
    zip
      .generateInternalStream({
        type: 'uint8array',
        streamFiles: true,
        compression: 'DEFLATE',
        compressionOptions: { level: 1 },
      })
      .on('data', (chunk) => this.outputChunks.push(chunk))
      .on('error', (error) => (this.failure = error))
      .resume();
  }

  async appendToEntry(data: Uint8Array): Promise<void> {
    const worker = await this.waitForCurrentWorker();
    worker.push({ data, meta: { percent: 0 } });
    await this.flushOutput();
  }

  /** Closing the last entry completes the archive. */
  async closeEntry(): Promise<void> {
    const worker = await this.waitForCurrentWorker();
    worker.end();
    this.workers.shift();
    await this.flushOutput();
  }

  private async waitForCurrentWorker(): Promise<InputWorker> {
    const [worker] = this.workers;
    if (!worker) {
      throw new Error('Every entry of the archive is already closed');
    }
    while (worker.isPaused && !this.failure) {
      await yieldToEventLoop();
    }
    return worker;
  }

  private async flushOutput(): Promise<void> {
    if (this.failure) {
      throw this.failure;
    }
    if (this.outputChunks.length > 0) {
      await this.writeOutput(this.outputChunks.splice(0));
    }
  }
}

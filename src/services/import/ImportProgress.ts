import type { ChunkedLoop } from '../../rules/import/types';
import { splitIntoChunks } from '../../utils/collections';
import { type JobControl, ProgressReporter } from '../ProgressReporter';

const ROWS_PER_CHUNK = 100;
/** A batch takes at most five statements. */
const ROWS_PER_BATCH = 2000;
/** The shares of the remaining progress that a pass over every row takes. */
const LOOP_SHARE = 0.1;
const WRITE_SHARE = 0.8;

/** Runs the passes of an import. Their number depends on the data. */
export class ImportProgress {
  private readonly reporter: ProgressReporter;
  private fraction = 0;

  constructor(control: JobControl) {
    this.reporter = new ProgressReporter(control);
  }

  readonly forEach: ChunkedLoop = (items, visit) =>
    this.runPass(splitIntoChunks(items, ROWS_PER_CHUNK), LOOP_SHARE, (chunk) =>
      chunk.forEach((item) => visit(item)),
    );

  writeInBatches<Row>(
    rows: readonly Row[],
    writeBatch: (batch: Row[]) => Promise<void>,
  ): Promise<void> {
    return this.runPass(
      splitIntoChunks(rows, ROWS_PER_BATCH),
      WRITE_SHARE,
      writeBatch,
    );
  }

  private async runPass<Chunk>(
    chunks: readonly Chunk[],
    share: number,
    processChunk: (chunk: Chunk) => Promise<void> | void,
  ): Promise<void> {
    const increment = ((1 - this.fraction) * share) / chunks.length;
    for (const chunk of chunks) {
      await processChunk(chunk);
      this.fraction += increment;
      await this.reporter.reportProgress(this.fraction);
    }
  }
}

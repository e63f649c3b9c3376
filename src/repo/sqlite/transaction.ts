import type { SqlConnection } from '../../device/ports';

async function rollBack(
  connection: SqlConnection,
  cause: unknown,
): Promise<void> {
  try {
    await connection.execute('ROLLBACK');
  } catch (error) {
    // SQLite rolls back by itself after some failures, such as a full disk.
    if (!/no (current )?transaction/i.test(String(error))) {
      throw new Error(
        `ROLLBACK failed (${String(error)}) after: ${String(cause)}`,
      );
    }
  }
}

/** The driver's own `transaction()` commits at the first `await`. */
export async function runTransaction<Value>(
  connection: SqlConnection,
  job: () => Promise<Value>,
): Promise<Value> {
  try {
    await connection.execute('BEGIN');
    const value = await job();
    await connection.execute('COMMIT');
    return value;
  } catch (error) {
    await rollBack(connection, error);
    throw error;
  }
}

import { StorageFullError } from "../../src/core/errors";
import type { DatabaseService } from "../../src/core/services/core-services";
import type { FileStore } from "../../src/core/services/file-store";

/** `storageFull` fails one call. `processKill` also fails every later call, which then has no effect. */
export const FAULT_KINDS = ["storageFull", "processKill"] as const;

export type FaultKind = (typeof FAULT_KINDS)[number];

interface CallFailure {
  error: Error;
  /** What the call does before it is interrupted. */
  applyPartialEffect?(): Promise<unknown>;
}

function getFirstHalf(bytes: Uint8Array): Uint8Array {
  return bytes.slice(0, bytes.length / 2);
}

/** Fails the storage call with index `failingCallIndex`, counted from `startCounting`. */
export class FaultInjector {
  hasFailed = false;
  private callIndex: number | null = null;

  constructor(
    private readonly kind: FaultKind,
    private readonly failingCallIndex: number,
  ) {}

  startCounting(): void {
    this.callIndex = 0;
  }

  wrapDatabase(database: DatabaseService): DatabaseService {
    const failure = { error: new Error("database or disk is full") };
    return {
      hasDatabaseFile: () => this.runCall(database.hasDatabaseFile, failure),
      deleteDatabaseFile: () => this.runCall(database.deleteDatabaseFile, failure),
      openConnection: async () => {
        const connection = await this.runCall(database.openConnection, failure);
        return {
          ...connection,
          executeSql: (sql, parameters) =>
            this.runCall(() => connection.executeSql(sql, parameters), failure),
        };
      },
    };
  }

  wrapFileStore(fileStore: FileStore): FileStore {
    const error = new StorageFullError();
    const writeFile: FileStore["writeFile"] = (path, bytes) =>
      this.runCall(() => fileStore.writeFile(path, bytes), {
        error,
        applyPartialEffect: () => fileStore.writeFile(path, getFirstHalf(bytes)),
      });
    const deletePath: FileStore["deletePath"] = (path) =>
      this.runCall(() => fileStore.deletePath(path), {
        error,
        async applyPartialEffect() {
          const [firstPath] = await fileStore.listFiles(path);
          if (firstPath !== undefined) await fileStore.deletePath(firstPath);
        },
      });
    return {
      writeFile,
      copyFile: async (sourcePath, path) => writeFile(path, await fileStore.readFile(sourcePath)),
      // A deletion needs no free space.
      deletePath: this.kind === "storageFull" ? fileStore.deletePath : deletePath,
      readFile: (path) => this.runCall(() => fileStore.readFile(path), { error }),
      readFileRange: (...range) => this.runCall(() => fileStore.readFileRange(...range), { error }),
      getFileSize: (path) => this.runCall(() => fileStore.getFileSize(path), { error }),
      listFiles: (directory) => this.runCall(() => fileStore.listFiles(directory), { error }),
      getFreeBytes: () => this.runCall(fileStore.getFreeBytes, { error }),
    };
  }

  private async runCall<Result>(performCall: () => Promise<Result>, failure: CallFailure): Promise<Result> {
    if (this.hasFailed && this.kind === "processKill") throw failure.error;
    if (this.callIndex === null || this.callIndex++ !== this.failingCallIndex) return performCall();
    this.hasFailed = true;
    await failure.applyPartialEffect?.();
    throw failure.error;
  }
}

/** Fails the first storage call of `runAttempt`, then the second, and so on until an attempt meets no fault. */
export async function sweepFaults(
  kind: FaultKind,
  runAttempt: (injector: FaultInjector) => Promise<void>,
): Promise<void> {
  for (let callIndex = 0; ; callIndex += 1) {
    const injector = new FaultInjector(kind, callIndex);
    await runAttempt(injector).catch((cause) => {
      throw new Error(`Attempt failed with kind=${kind}, failingCallIndex=${callIndex}`, { cause });
    });
    if (injector.hasFailed) continue;
    if (callIndex === 0) throw new Error("runAttempt made no storage call after startCounting");
    return;
  }
}

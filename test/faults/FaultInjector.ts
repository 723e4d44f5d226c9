import { writeFileSync } from 'node:fs';

import type { AppDependencies } from '../../src/interfaces/AppDependencies';

/** After an `error`, later calls succeed. After a `crash`, they all fail. */
export const FAULT_MODES = ['error', 'crash'] as const;

export interface Fault {
  mode: (typeof FAULT_MODES)[number];
  /** The zero-based index of the first I/O call that fails. */
  callIndex: number;
}

type IoMethod = (...parameters: unknown[]) => Promise<unknown>;

/** Counts the calls to the database, the file system and the archiver, and fails a chosen one. */
export class FaultInjector {
  callCount = 0;
  private readonly fault: Fault | null;

  constructor(fault: Fault | null) {
    this.fault = fault;
  }

  wrapDependencies(dependencies: AppDependencies): AppDependencies {
    return {
      ...dependencies,
      sqlDriver: this.wrapAdapter(dependencies.sqlDriver),
      fileStorage: this.wrapAdapter(dependencies.fileStorage),
      archiver: this.wrapAdapter(dependencies.archiver),
    };
  }

  private wrapAdapter<Adapter extends object>(adapter: Adapter): Adapter {
    return new Proxy(adapter, {
      get: (target, name) => {
        const member: unknown = Reflect.get(target, name);
        // getFileUri is synchronous and performs no I/O.
        return typeof member === 'function' && name !== 'getFileUri'
          ? this.wrapMethod(String(name), (member as IoMethod).bind(target))
          : member;
      },
    });
  }

  private wrapMethod(name: string, callMethod: IoMethod): IoMethod {
    return (...parameters) => {
      const callIndex = this.callCount++;
      const isFaultyCall = callIndex === this.fault?.callIndex;
      const isAfterCrash = this.fault?.mode === 'crash' && callIndex > this.fault.callIndex;
      if (!isFaultyCall && !isAfterCrash) {
        return callMethod(...parameters);
      }
      if (isFaultyCall && name === 'copyFile') {
        // Unlike a rename or an SQL statement, a copy is not atomic.
        writeFileSync(String(parameters[1]), 'partial copy');
      }
      return Promise.reject(new Error(`injected fault in ${name} at callIndex ${callIndex}`));
    };
  }
}

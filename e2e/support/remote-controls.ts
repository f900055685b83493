import type { Page } from '@playwright/test';
import type { Controls } from '../../dev/controls';

type Remote<T> = {
  [Key in keyof T]: T[Key] extends (...args: infer Args) => infer Result
    ? (...args: Args) => Promise<Awaited<Result>>
    : Remote<T[Key]>;
};

/** `Controls` with every method asynchronous. Arguments and results must be serialisable. */
export type RemoteControls = Remote<Controls>;

function callControl(page: Page, group: string, method: string, args: unknown[]): Promise<unknown> {
  return page.evaluate(
    (call) => {
      const controlGroup = Reflect.get(globalThis.kneepointControls, call.group);
      return controlGroup[call.method](...call.args);
    },
    { group, method, args },
  );
}

function createProxy(getProperty: (name: string) => unknown): object {
  // A `then` property would make `await` treat the proxy as a promise.
  return new Proxy(
    {},
    { get: (_, name) => (name === 'then' ? undefined : getProperty(String(name))) },
  );
}

/** Forwards `controls.group.method(...args)` to `globalThis.kneepointControls` in `page`. */
export function createRemoteControls(page: Page): RemoteControls {
  return createProxy((group) =>
    createProxy(
      (method) =>
        (...args: unknown[]) =>
          callControl(page, group, method, args),
    ),
  ) as RemoteControls;
}

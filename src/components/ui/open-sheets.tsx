import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useReducer,
} from 'react';

const OpenSheetCountContext = createContext(0);
const ChangeOpenSheetCountContext = createContext<Dispatch<1 | -1> | null>(null);

/** Counts the open sheets, for the screens below them and the snackbar above them. */
export function OpenSheetsProvider({ children }: { children: ReactNode }): ReactElement {
  const [count, changeCount] = useReducer(
    (previous: number, change: 1 | -1) => previous + change,
    0,
  );
  return (
    <ChangeOpenSheetCountContext value={changeCount}>
      <OpenSheetCountContext value={count}>{children}</OpenSheetCountContext>
    </ChangeOpenSheetCountContext>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useRegisterSheet(): void {
  const changeCount = useContext(ChangeOpenSheetCountContext);
  useEffect(() => {
    changeCount?.(1);
    return () => changeCount?.(-1);
  }, [changeCount]);
}

export function useIsSheetOpen(): boolean {
  return useContext(OpenSheetCountContext) > 0;
}

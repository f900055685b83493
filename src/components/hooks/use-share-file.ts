import type { TextFile } from '../../lib/dependencies';
import { useShowSnackbar } from '../ui/snackbar-provider';
import { useLocalization } from './use-localization';
import { useServices } from './use-services';

/** Returns a function that opens the system's share sheet for a file and reports a failure. */
export function useShareFile(): (file: TextFile) => Promise<void> {
  const { t } = useLocalization();
  const { fileSharing } = useServices().dependencies;
  const showSnackbar = useShowSnackbar();
  return async (file) => {
    const result = await fileSharing.shareFile(file);
    if (result !== 'shared') showSnackbar({ message: t(`fileSharing.${result}`) });
  };
}

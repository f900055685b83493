import type { Gun } from '../../../lib/model/gun';
import type { ShotString } from '../../../lib/model/shot-string';

export const ExportSheet = (props: {
  shotString: ShotString;
  gun: Gun;
  onClose: () => void;
}): null => props && null;

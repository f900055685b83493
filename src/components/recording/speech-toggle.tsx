import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../lib/store/hooks';
import { selectSettings, speechEnabledChanged } from '../../lib/store/settings-slice';
import { useLocalization } from '../hooks/use-localization';
import { IconButton } from '../ui/icon-button';

export function SpeechToggle(): ReactElement {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const { isSpeechEnabled } = useAppSelector(selectSettings);
  return (
    <IconButton
      icon={isSpeechEnabled ? 'volume-high' : 'volume-off'}
      color={isSpeechEnabled ? 'primary' : 'onSurfaceVariant'}
      label={t(isSpeechEnabled ? 'recording.speechOff' : 'recording.speechOn')}
      onPress={() => dispatch(speechEnabledChanged(!isSpeechEnabled))}
    />
  );
}

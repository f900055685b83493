import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { joinDetails } from '../../lib/i18n/descriptions';
import { useAppSelector } from '../../lib/store/hooks';
import { selectGun, selectRecordingShotString } from '../../lib/store/log-selectors';
import { useLocalization } from '../hooks/use-localization';
import { getRecordingRoute } from '../navigation/get-recording-route';
import { Banner } from '../ui/banner';
import { Deferred } from '../ui/deferred';
import { PinnedContent } from '../ui/pinned-content';

/** Leads back to the string or sweep that is recording, if there is one. */
export function ResumeBanner(): ReactElement | null {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const shotString = useAppSelector(selectRecordingShotString);
  const gun = useAppSelector((state) => shotString && selectGun(state, shotString.gunId));
  if (!shotString || !gun) return null;
  return (
    <Deferred>
      <PinnedContent>
        <Banner
          color="primary"
          icon="record-circle-outline"
          title={t(shotString.sweepStep ? 'resume.sweep' : 'resume.string')}
          message={joinDetails([
            gun.name,
            !shotString.sweepStep && t('shots.count', { count: shotString.shots.length }),
          ])}
          action={{
            label: t('resume.action'),
            onPress: () =>
              navigation.navigate(getRecordingRoute(shotString), undefined, { pop: true }),
          }}
        />
      </PinnedContent>
    </Deferred>
  );
}

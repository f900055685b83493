import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_RADIUS } from '../../lib/theme/metrics';
import { createTint } from '../../lib/theme/palette';
import { useAppTheme } from '../hooks/use-app-theme';
import { useIsCompact } from '../hooks/use-is-compact';
import { useLocalization } from '../hooks/use-localization';
import { useVoiceOverAnnouncement } from '../hooks/use-voice-over-announcement';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { Column, Row } from './stack';
import { Caption, Text } from './text';

export interface Action {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  color: 'primary' | 'tertiary' | 'error';
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  onDismiss?: () => void;
}

export function Banner({
  color,
  icon,
  title,
  message,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { colors } = useAppTheme();
  const { t } = useLocalization();
  useVoiceOverAnnouncement(color === 'primary' ? undefined : title);
  const isActionBelow = useIsCompact() || onDismiss !== undefined;
  const actionButton = action && <Button variant="text" {...action} style={styles.action} />;
  return (
    <View style={[styles.banner, { backgroundColor: createTint(colors[color]) }]}>
      <Row>
        <Icon name={icon} size={22} color={color} />
        <Column grow accessible role="alert" aria-live="polite" style={styles.texts}>
          <Text weight="semibold">{title}</Text>
          {message !== undefined && <Caption>{message}</Caption>}
        </Column>
        {!isActionBelow && actionButton}
        {onDismiss && (
          <IconButton
            icon="close"
            color="onSurfaceVariant"
            label={t('common.dismiss')}
            onPress={onDismiss}
          />
        )}
      </Row>
      {isActionBelow && action && <View style={styles.actionBelow}>{actionButton}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: CARD_RADIUS, paddingLeft: 14, paddingRight: 4 },
  texts: { paddingVertical: 10, paddingLeft: 12, paddingRight: 8 },
  action: { maxWidth: 200 },
  actionBelow: { alignItems: 'flex-end', marginTop: -12 },
});

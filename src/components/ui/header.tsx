import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../../lib/theme/metrics';
import { useLocalization } from '../hooks/use-localization';
import { IconButton } from './icon-button';
import { Column, Row } from './stack';
import { Caption, Text } from './text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

/** The header of a pushed screen. */
export function Header({ title, subtitle, children }: HeaderProps): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalization();
  return (
    <Row style={styles.header}>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
      <Column grow style={styles.titles}>
        <Text role="heading" variant="appBar" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? <Caption numberOfLines={2}>{subtitle}</Caption> : null}
      </Column>
      {children}
    </Row>
  );
}

/** The header of a root tab. */
export function TabHeader({ title, children }: Omit<HeaderProps, 'subtitle'>): ReactElement {
  return (
    <Row gap={8} justify="space-between" style={[styles.header, styles.tabHeader]}>
      <Text role="heading" variant="tabTitle">
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: 4, paddingVertical: 6 },
  tabHeader: { paddingLeft: SCREEN_MARGIN },
  titles: { paddingHorizontal: 4 },
});

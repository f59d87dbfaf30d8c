import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { Icon, type IconName, ListRow } from '../common';

interface ExportRowProps {
  icon: IconName;
  label: string;
  detail: string;
  /** Replaces `detail` while the export is running. */
  progressText: string | null;
  onPress: () => void;
}

export function ExportRow({ detail, progressText, ...rowProps }: ExportRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      detail={progressText ?? detail}
      accessory={
        progressText === null ? (
          <Icon name="share-outline" color="textSecondary" />
        ) : (
          <ActivityIndicator color={colors.primary} aria-hidden />
        )
      }
    />
  );
}

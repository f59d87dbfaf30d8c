import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { toDateString } from '../../domain/calendar';
import { formatWeekdayAndDay } from '../../domain/format';
import { useNow } from '../../hooks/useNow';
import { UnreadableDataNotice } from '../backup/UnreadableDataNotice';
import { type HeroContentProps, HeroScreen, IconButton } from '../common';

/** The frame that every state of Home shares. */
export function HomeLayout({
  children,
  ...heroProps
}: Omit<HeroContentProps, 'footerHeight'>): ReactElement {
  const navigation = useNavigation();
  return (
    <HeroScreen
      title={formatWeekdayAndDay(toDateString(useNow()))}
      left={null}
      right={
        <IconButton
          icon="settings-outline"
          label="Einstellungen"
          onPress={() => navigation.navigate('Settings')}
        />
      }
      {...heroProps}
    >
      <UnreadableDataNotice />
      {children}
    </HeroScreen>
  );
}

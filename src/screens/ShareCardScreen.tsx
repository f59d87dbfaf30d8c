import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { CycleLoader } from '../components/archive/CycleLoader';
import { ShareCardComposer } from '../components/share/ShareCardComposer';
import { getNightAccess } from '../domain/access';
import { formatNight } from '../domain/format';
import { useAccessContext } from '../hooks/useAccessContext';
import { useRouteParams } from '../hooks/useRouteParams';
import type { Cycle } from '../types/cycle';

export function ShareCardScreen(): ReactElement {
  const { night, year } = useRouteParams<'ShareCard'>();
  return (
    <CycleLoader year={year} title={formatNight(night)}>
      {(cycle) => <ShareCardGate cycle={cycle} night={night} />}
    </CycleLoader>
  );
}

function ShareCardGate({ cycle, night }: { cycle: Cycle; night: number }): ReactElement | null {
  const navigation = useNavigation();
  const { needsPurchase } = getNightAccess(cycle, night, useAccessContext());

  useEffect(() => {
    if (needsPurchase) {
      navigation.dispatch(StackActions.replace('Purchase', { feature: 'shareCard' }));
    }
  }, [navigation, needsPurchase]);

  // A link can change the night of the open screen, and the new image has to load first.
  return needsPurchase ? null : <ShareCardComposer key={night} cycle={cycle} night={night} />;
}

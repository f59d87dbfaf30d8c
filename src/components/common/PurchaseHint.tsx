import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { PaidFeature } from '../../types/purchase';
import { Notice } from './Notice';

interface PurchaseHintProps {
  feature: PaidFeature;
  text: string;
}

/** Stands where paid content would be, and leads to the purchase. */
export function PurchaseHint({ feature, text }: PurchaseHintProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Notice
      icon="lock-closed-outline"
      tone="accent"
      text={text}
      action={{
        label: 'Freischalten',
        onPress: () => navigation.navigate('Purchase', { feature }),
      }}
    />
  );
}

import { useEffect, useState } from 'react';
import { BILLING_TIMEOUT_MS } from '../constants/billing';
import { useServices } from '../contexts/AppContext';

type ProductPrice =
  { status: 'loading' } | { status: 'unavailable' } | { status: 'ready'; localizedPrice: string };

export function useProductPrice(): { price: ProductPrice; reloadPrice: () => void } {
  const { billing } = useServices();
  const [price, setPrice] = useState<ProductPrice>({ status: 'loading' });

  useEffect(() => {
    if (price.status !== 'loading') return undefined;
    const handleFailure = (): void =>
      setPrice((current) => (current.status === 'loading' ? { status: 'unavailable' } : current));
    const timer = setTimeout(handleFailure, BILLING_TIMEOUT_MS);
    billing
      .getProduct()
      .then(({ localizedPrice }) => setPrice({ status: 'ready', localizedPrice }), handleFailure);
    return () => clearTimeout(timer);
  }, [billing, price.status]);

  return { price, reloadPrice: () => setPrice({ status: 'loading' }) };
}

import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { ProductId } from '@/domain/entitlement';
import { strings } from '@/i18n';
import { useServices } from '@/services/ServicesContext';
import { useConfirmationDialog } from '@/ui/ConfirmationProvider';
import { playSuccessHaptic } from '@/ui/haptics';
import { useSnackbar } from '@/ui/SnackbarProvider';

import type { NoticeKind } from './ProNotice';
import { purchaseProduct } from './purchaseProduct';
import { restorePurchases } from './restorePurchases';
import { useOpenSubscriptionSettings } from './useOpenSubscriptionSettings';

interface Options {
  /** Whether Monthly renews before the purchase. */
  isRenewing: boolean;
  /** Runs after a purchase or a restore that grants Pro, unless the page was closed meanwhile. */
  onUnlock?: () => void;
}

export function useCheckout({ isRenewing, onUnlock }: Options) {
  const services = useServices();
  const confirm = useConfirmationDialog();
  const showSnackbar = useSnackbar();
  const openSubscriptionSettings = useOpenSubscriptionSettings();
  const [notice, setNotice] = useState<NoticeKind | null>(null);

  // The store's failures are outcomes, so an error means that the cache could not be written.
  const callbacks = { onMutate: () => setNotice(null), onError: () => setNotice('save_failed') };
  const purchaseMutation = useMutation({
    mutationFn: (productId: ProductId) => purchaseProduct(services, productId),
    ...callbacks,
  });
  const restoreMutation = useMutation({
    mutationFn: () => restorePurchases(services),
    ...callbacks,
  });

  async function offerSubscriptionCancellation(): Promise<void> {
    const text = strings.pro.subscription;
    const isConfirmed = await confirm({
      title: text.duplicateTitle,
      message: text.duplicateMessage,
      confirmLabel: text.open,
      cancelLabel: text.later,
    });
    if (isConfirmed) await openSubscriptionSettings();
  }

  function announceUnlock(): void {
    playSuccessHaptic();
    if (!onUnlock) return;
    showSnackbar({ message: strings.pro.purchased });
    onUnlock();
  }

  function purchase(productId: ProductId): void {
    purchaseMutation.mutate(productId, {
      onSuccess(outcome) {
        if (outcome !== 'purchased') return setNotice(outcome);
        if (productId === 'lifetime' && isRenewing) void offerSubscriptionCancellation();
        announceUnlock();
      },
    });
  }

  function restore(): void {
    restoreMutation.mutate(undefined, {
      onSuccess(outcome) {
        setNotice(outcome);
        if (outcome === 'restored') announceUnlock();
      },
    });
  }

  return {
    purchase,
    restore,
    notice,
    isPurchasing: purchaseMutation.isPending,
    isRestoring: restoreMutation.isPending,
    isBusy: purchaseMutation.isPending || restoreMutation.isPending,
    /** The product of the last purchase attempt. */
    attemptedProductId: purchaseMutation.variables,
  };
}

export type Checkout = ReturnType<typeof useCheckout>;

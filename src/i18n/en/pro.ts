import type { Cap } from '@/domain/caps';
import type { ProductId, ProStatus } from '@/domain/entitlement';

/** `FREE_CAPS` in words. */
const ALLOWANCES: Record<Cap, string> = {
  treatment: 'one treatment',
  request: 'one request',
  communication: 'five communications',
  reference: 'three reference numbers',
};

export const proStrings = {
  name: 'Onrecord Pro',
  offerTitle: 'Room for every treatment',
  ownedTitle: 'You have Pro',
  capReached: (cap: Cap) => `You have used the free plan’s ${ALLOWANCES[cap]}.`,
  capExceededByRestore: (cap: Cap) =>
    `Restoring this would go over the free plan’s ${ALLOWANCES[cap]}.`,
  freePlan: `The free plan has ${ALLOWANCES.treatment}, ${ALLOWANCES.request}, ${ALLOWANCES.communication} and ${ALLOWANCES.reference}.`,
  status: {
    free: 'Free plan. See what Pro adds.',
    lifetime: 'Lifetime. Paid once, yours to keep.',
    monthly: 'Monthly subscription.',
    ended: 'Pro has ended. Your records are all here.',
    unverified: 'Connect to the internet to confirm Monthly.',
  } satisfies Record<ProStatus, string>,

  benefits: {
    limits: { title: 'No limits', description: 'Treatments, requests, notes and numbers' },
    reports: {
      title: 'Six PDF reports',
      description: 'Including appeal evidence with your letters',
    },
    ownership: {
      title: 'Your records stay yours',
      description: 'Read, edit and export even if Pro ends',
    },
  },

  plansLabel: 'Plans',
  switchPlan: 'Or pay once instead',
  loadingPrices: 'Getting prices from the store',
  products: {
    lifetime: {
      name: 'Lifetime',
      description: 'Pay once',
      price: (price: string) => price,
      action: (price: string) => `Get Lifetime for ${price}`,
    },
    monthly: {
      name: 'Monthly',
      description: 'Renews until you cancel',
      price: (price: string) => `${price} / month`,
      action: (price: string) => `Subscribe for ${price} / month`,
    },
  } satisfies Record<ProductId, unknown>,
  renewalTerms: (price: string) =>
    `Monthly renews at ${price} each month unless you cancel in your store account at least 24 hours before. Both plans unlock the same features.`,
  purchaseWithoutPrice: 'Get Pro',
  purchasing: 'Waiting for the store',
  purchased: 'Pro is on',
  continue: 'Continue',
  restore: 'Restore purchases',
  restoring: 'Restoring…',

  notices: {
    cancelled: { title: 'Purchase cancelled', message: 'You were not charged.' },
    declined: {
      title: 'The store declined the purchase',
      message: 'Check the payment method in your store account, then try again.',
    },
    pending: {
      title: 'Waiting for approval',
      message: 'Pro turns on by itself once the store confirms the payment.',
    },
    unreachable: {
      title: 'The store can’t be reached',
      message: 'Check your connection. Your records work without it.',
    },
    restored: { title: 'Purchase restored', message: 'Pro is on for this phone.' },
    nothing_to_restore: {
      title: 'Nothing to restore',
      message: 'This store account has no active Pro purchase.',
    },
    restore_failed: {
      title: 'Purchases could not be restored',
      message: 'Check your connection and that you are signed in to the store.',
    },
    save_failed: {
      title: 'Pro could not be saved on this phone',
      message: 'Free up some storage, then choose Restore purchases. You will not pay twice.',
    },
    ended: {
      title: 'Pro has ended',
      message: 'You can still read, edit and export every record.',
    },
    unverified: {
      title: 'Monthly could not be confirmed',
      message: 'The store has not been reached for a while. Go online, then restore purchases.',
    },
  },

  subscription: {
    manage: 'Manage subscription',
    renews: 'Renews until you cancel',
    doesNotRenew: 'Cancelled. Pro stays until the paid month ends.',
    openFailed: 'The store could not be opened. Subscriptions are in your store account.',
    duplicateTitle: 'Cancel your Monthly subscription',
    duplicateMessage:
      'Lifetime does not stop Monthly. The store keeps charging for it until you cancel it there.',
    open: 'Open subscriptions',
    later: 'Later',
  },
};

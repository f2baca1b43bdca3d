import { useState } from 'react';

import { PurchaseStatus } from '@/components/stats/PurchaseStatus';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useActions, useAppState } from '@/lib/store/hooks';
import { isUnlocked } from '@/lib/store/selectors';

export function RestorePurchaseRow() {
  const hasUnlock = useAppState(isUnlocked);
  const request = useAppState((state) => state.purchaseRequest);
  const outcome = useAppState((state) => state.purchaseOutcome);
  const { restorePurchase } = useActions();
  const [hasRequested, setHasRequested] = useState(false);
  const hasStatus = hasRequested && (request ?? outcome) !== null;

  function requestRestore() {
    setHasRequested(true);
    void restorePurchase();
  }

  return (
    <Row
      hasChevron
      leading={<Icon name="ribbon-outline" />}
      title="Restore purchase"
      subtitle={hasUnlock && !hasStatus ? 'Stats are unlocked' : null}
      disabled={request === 'restore' || request === 'purchase'}
      onPress={requestRestore}
    >
      {hasStatus && <PurchaseStatus />}
    </Row>
  );
}

import type { ReactNode } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { Chip, ChipGroup } from '../../apps/mobile/src/design/Chip';
import { Panel } from '../../apps/mobile/src/design/Panel';
import { Text } from '../../apps/mobile/src/design/Text';

const SIMULATED_RESULTS = ['Succeeds', 'Is cancelled', 'Fails'] as const;
export type SimulatedResult = (typeof SIMULATED_RESULTS)[number];

export function SimulatedPaymentPanel({
  resultStore,
}: {
  resultStore: StoreApi<SimulatedResult>;
}): ReactNode {
  const selectedResult = useStore(resultStore);
  return (
    <Panel title="Simulated payment">
      <Text color="secondary">This build moves no money. The next payment:</Text>
      <ChipGroup>
        {SIMULATED_RESULTS.map(result => (
          <Chip
            key={result}
            label={result}
            isSelected={result === selectedResult}
            onPress={() => resultStore.setState(result)}
          />
        ))}
      </ChipGroup>
    </Panel>
  );
}

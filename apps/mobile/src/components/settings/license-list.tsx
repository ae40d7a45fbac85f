import { LegendList } from '@legendapp/list/react-native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import type { License } from '@/constants/licenses';
import { useBottomInsets } from '@/hooks/use-bottom-insets';
import { useModal } from '@/hooks/use-modal';

const ESTIMATED_ROW_HEIGHT = 64;

function LicenseSheet({ license, onClose }: { license: License; onClose: () => void }) {
  const modal = useModal(onClose);
  return (
    <Sheet modal={modal} title={license.name} footer={<Button label="Done" onPress={modal.dismiss} />}>
      <View style={styles.licenseText}>
        <Text variant="callout" selectable>
          {license.text}
        </Text>
      </View>
    </Sheet>
  );
}

function RowDivider() {
  return <Divider inset={PAGE_MARGIN} />;
}

export function LicenseList({ licenses }: { licenses: License[] }) {
  const { pageInset } = useBottomInsets();
  const [selectedLicense, setSelectedLicense] = useState<License | null>(null);

  return (
    <>
      <LegendList
        data={licenses}
        keyExtractor={(_license, index) => String(index)}
        renderItem={({ item }) => (
          <ListRow
            label={item.name}
            description={item.identifier}
            hasChevron
            onPress={() => setSelectedLicense(item)}
          />
        )}
        recycleItems
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        ItemSeparatorComponent={RowDivider}
        ListHeaderComponent={
          <View style={styles.introduction}>
            <Text variant="callout" color="textSecondary">
              Panelwise is built with these open-source projects and fonts. Thank you to everyone who makes
              them.
            </Text>
          </View>
        }
        contentContainerStyle={{ paddingBottom: pageInset }}
        style={styles.list}
      />
      {selectedLicense && <LicenseSheet license={selectedLicense} onClose={() => setSelectedLicense(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  introduction: { padding: PAGE_MARGIN },
  licenseText: { paddingHorizontal: SPACING.xs },
});

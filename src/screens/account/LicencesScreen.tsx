import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, List, Row, Screen, Sheet, Text } from '../../components/ui';
import licences from '../../config/licences.json';
import { useFormats } from '../../hooks/useLocale';

export function LicencesScreen() {
  const { t } = useTranslation();
  const format = useFormats();
  const [opened, setOpened] = useState<(typeof licences)[number]>();
  return (
    <Screen title={t('about.licences')}>
      <List
        data={licences}
        keyExtractor={({ name }) => name}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <Row
            title={format.ltr(item.name)}
            subtitle={item.licence}
            onPress={() => setOpened(item)}
          />
        )}
      />
      <Sheet
        visible={opened !== undefined}
        onClose={() => setOpened(undefined)}
        title={opened?.name ?? ''}
        subtitle={opened?.licence}
      >
        <Text preset="detail" color="secondary">
          {opened?.text}
        </Text>
      </Sheet>
    </Screen>
  );
}

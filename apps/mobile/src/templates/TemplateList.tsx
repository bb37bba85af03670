import { templateFieldSchema } from '@quotepin/contracts';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../design/IconButton';
import { Card, SectionTitle } from '../design/Panel';
import { QueryFallback } from '../design/QueryFallback';
import { ScreenBody } from '../design/Screen';
import { Text } from '../design/Text';
import { gap, MIN_TOUCH_TARGET } from '../design/tokens';
import { useAppNavigation } from '../navigation/routes';
import { formatSectionHeadings } from './formatSectionHeadings';
import { useTemplates } from './useTemplates';

interface TemplateListProps {
  /** The files that Ask opens with. */
  fileIds?: string[];
  isEditable?: boolean;
}

/** The templates by field. Choosing one opens Ask. */
export function TemplateList({ fileIds, isEditable }: TemplateListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const templatesQuery = useTemplates();
  const templates = templatesQuery.data;
  if (!templates) return <QueryFallback query={templatesQuery} />;

  return (
    <ScreenBody>
      {templateFieldSchema.options.map(field => (
        <View key={field} style={styles.group}>
          <SectionTitle title={t(`templates.field.${field}`)} />
          {templates
            .filter(template => template.field === field)
            .map(template => (
              <View key={template.id}>
                <Card
                  onPress={() =>
                    navigation.navigate('Ask', {
                      fileIds,
                      mode: 'template',
                      templateId: template.id,
                    })
                  }
                  style={[styles.card, !template.builtIn && styles.editableCard]}
                >
                  <Text variant="rowTitle">{template.name}</Text>
                  {template.description !== '' && (
                    <Text color="secondary">{template.description}</Text>
                  )}
                  <Text variant="meta" color="muted">
                    {formatSectionHeadings(template)}
                  </Text>
                </Card>
                {isEditable && !template.builtIn && (
                  <View style={styles.editButton}>
                    <IconButton
                      icon={Pencil}
                      color="secondary"
                      label={t('templates.editNamed', { name: template.name })}
                      onPress={() =>
                        navigation.navigate('TemplateEditor', { templateId: template.id })
                      }
                    />
                  </View>
                )}
              </View>
            ))}
        </View>
      ))}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  group: { gap: gap.medium, paddingBottom: gap.small },
  card: { gap: gap.tight },
  editableCard: { paddingRight: MIN_TOUCH_TARGET },
  editButton: { position: 'absolute', right: 0, top: 0 },
});

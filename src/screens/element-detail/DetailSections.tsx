import type { ReactElement } from 'react';
import { SectionList, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { EmptyState } from '../../components/common/EmptyState';
import { Icon } from '../../components/common/Icon';
import { ELEMENT_DETAIL_TEXT } from '../../constants/text/elementDetailText';
import { layoutStyles } from '../../theme/layoutStyles';
import { useLayout } from '../../theme/useLayout';
import { DetailLineRow } from './DetailLineRow';
import type { DetailLine, DetailSection } from './detailSection';
import { useElementDetailStyles } from './elementDetailStyles';

interface DetailSectionsProps {
  modelId: string;
  sections: DetailSection[];
  header: ReactElement;
}

export function DetailSections({ modelId, sections, header }: DetailSectionsProps): ReactElement {
  const styles = useElementDetailStyles();
  const { hasThreePanes } = useLayout();
  return (
    <SectionList<DetailLine, DetailSection>
      role="region"
      aria-label={ELEMENT_DETAIL_TEXT.title}
      sections={sections}
      stickySectionHeadersEnabled={false}
      initialNumToRender={24}
      maxToRenderPerBatch={24}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyState icon="text-search" message={ELEMENT_DETAIL_TEXT.noMatches} />}
      renderItem={({ item }) => (
        <DetailLineRow modelId={modelId} line={item} hasColumns={hasThreePanes} />
      )}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <Icon name={section.icon} size={20} />
          <View style={layoutStyles.fill}>
            <AppText role="heading" aria-level={3} variant="label" color="primary">
              {section.title}
            </AppText>
            {section.subtitle !== undefined && (
              <AppText variant="caption" color="textSecondary">
                {section.subtitle}
              </AppText>
            )}
          </View>
        </View>
      )}
      renderSectionFooter={({ section }) => (
        <View style={styles.sectionFooter}>
          {section.data.length === 0 && (
            <AppText color="textSecondary">{section.emptyMessage}</AppText>
          )}
        </View>
      )}
    />
  );
}

import type { ReactElement } from 'react';
import { SectionList, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { EmptyState } from '../../components/common/EmptyState';
import { Icon } from '../../components/common/Icon';
import { ELEMENT_DETAIL_TEXT } from '../../constants/text/elementDetailText';
import { layoutStyles } from '../../theme/layoutStyles';
import { useLayout } from '../../theme/useLayout';
import { useMeasuredWidth } from '../../utils/useMeasuredWidth';
import { DetailLineRow } from './DetailLineRow';
import type { DetailLine, DetailSection } from './detailSection';
import { useElementDetailStyles } from './elementDetailStyles';

interface DetailSectionsProps {
  modelId: string;
  entityId: number;
  sections: DetailSection[];
  header: ReactElement;
}

/** The width at which a GUID fits beside its label. */
const MIN_TWO_COLUMN_WIDTH = 480;

export function DetailSections({
  modelId,
  entityId,
  sections,
  header,
}: DetailSectionsProps): ReactElement {
  const styles = useElementDetailStyles();
  const [measuredWidth, measureWidth] = useMeasuredWidth();
  const { isWide } = useLayout();
  const hasColumns = measuredWidth === 0 ? isWide : measuredWidth >= MIN_TWO_COLUMN_WIDTH;
  return (
    <SectionList<DetailLine, DetailSection>
      key={entityId}
      role="region"
      aria-label={ELEMENT_DETAIL_TEXT.title}
      sections={sections}
      onLayout={measureWidth}
      stickySectionHeadersEnabled={false}
      initialNumToRender={24}
      maxToRenderPerBatch={24}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyState icon="text-search" message={ELEMENT_DETAIL_TEXT.noMatches} />}
      renderItem={({ item }) => (
        <DetailLineRow modelId={modelId} line={item} hasColumns={hasColumns} />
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

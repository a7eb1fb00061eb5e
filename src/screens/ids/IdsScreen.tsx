import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Banner } from '../../components/common/Banner';
import { Button, type ButtonProps } from '../../components/common/Button';
import { CutShortBanner } from '../../components/common/CutShortBanner';
import { EmptyState } from '../../components/common/EmptyState';
import { FooterButton } from '../../components/common/FooterButton';
import { QueryState } from '../../components/common/QueryState';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { SectionHeading } from '../../components/common/SectionHeading';
import { IDS_TEXT } from '../../constants/text/idsText';
import type { RootScreenProps } from '../../navigation/routes';
import { useIdsProgressStore } from '../../store/ids/idsProgressStore';
import { layoutStyles } from '../../theme/layoutStyles';
import { describeError } from '../../utils/describeError';
import { IdsFileCard } from './IdsFileCard';
import { useIdsFilesAndRuns } from './idsQueries';
import { useIdsStyles } from './idsStyles';
import { RunCard } from './RunCard';
import { useIdsActions } from './useIdsActions';

/** Pinned above the list, so that it is in view wherever the list is scrolled to. */
function RefusalBanner({ fileName, error }: { fileName: string; error: unknown }): ReactElement {
  const styles = useIdsStyles();
  const { message, detail } = describeError(error);
  return (
    <View style={[layoutStyles.content, styles.pinnedBanner]}>
      <Banner tone="fail" title={message} message={IDS_TEXT.refusedFile(fileName, detail)} />
    </View>
  );
}

export function IdsScreen({ route }: RootScreenProps<'Ids'>): ReactElement {
  const { modelId } = route.params;
  const contentQuery = useIdsFilesAndRuns(modelId);
  const progress = useIdsProgressStore((progressByModel) => progressByModel[modelId]);
  const { isImporting, refusal, importPickedFile, importSample, runFile } = useIdsActions(modelId);
  const isBusy = isImporting || progress !== undefined;
  const { files = [], runs = [] } = contentQuery.data ?? {};
  const runsWithoutFile = runs.filter(({ idsFileId }) => idsFileId === null);

  const importButtonProps: ButtonProps = {
    label: IDS_TEXT.importFile,
    icon: 'tray-arrow-down',
    isBusy: isImporting,
    isDisabled: isBusy,
    onPress: importPickedFile,
  };
  const sampleButtonProps: ButtonProps = {
    label: IDS_TEXT.trySample,
    variant: 'quiet',
    isDisabled: isBusy,
    onPress: importSample,
  };
  const footer = (
    <>
      <FooterButton {...sampleButtonProps} />
      <FooterButton {...importButtonProps} />
    </>
  );
  return (
    <ScreenFrame title={IDS_TEXT.title} footer={files.length > 0 && footer}>
      {refusal && <RefusalBanner {...refusal} />}
      <QueryState query={contentQuery}>
        {() => (
          <ScrollView contentContainerStyle={layoutStyles.content}>
            <CutShortBanner modelId={modelId} />
            {files.length > 0 ? (
              <SectionHeading title={IDS_TEXT.files} />
            ) : (
              <EmptyState
                icon="clipboard-check-outline"
                message={IDS_TEXT.empty}
                detail={IDS_TEXT.emptyDetail}
                action={
                  <>
                    <Button {...importButtonProps} />
                    <Button {...sampleButtonProps} icon="home-outline" />
                  </>
                }
              />
            )}
            {files.map((file) => (
              <IdsFileCard
                key={file.id}
                file={file}
                run={runs.find(({ idsFileId }) => idsFileId === file.id)}
                progress={progress?.idsFileId === file.id ? progress : undefined}
                canRun={!isBusy}
                onRun={() => runFile(file)}
              />
            ))}
            {runsWithoutFile.length > 0 && <SectionHeading title={IDS_TEXT.runsOfRemovedFiles} />}
            {runsWithoutFile.map((run) => (
              <RunCard key={run.id} run={run} />
            ))}
          </ScrollView>
        )}
      </QueryState>
    </ScreenFrame>
  );
}

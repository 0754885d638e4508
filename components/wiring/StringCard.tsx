import PlugZap from 'lucide-react-native/icons/plug-zap';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { AlertBanner } from '@/components/ui/AlertBanner';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { OperationErrorBanner } from '@/components/ui/OperationErrorBanner';
import { PlaceholderRow } from '@/components/ui/PlaceholderCard';
import { spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { StringLayout } from '@/domain/wiring/strings';
import type { StringDesign } from '@/domain/wiring/wiringDesign';
import { buildStringSvg } from '@/graphics/buildStringSvg';
import { useCardContentWidth } from '@/hooks/useContentWidth';
import { useProjectRevision } from '@/hooks/useProjectRevision';
import { describeLowStringVoltage, describeParallelStrings, describeStrings } from '@/presenters/wiring';
import type { Project } from '@/types/project';

const MAX_DRAWING_WIDTH = 400;

function LayoutCard({ design, layout }: { design: StringDesign; layout: StringLayout }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const width = Math.min(useCardContentWidth(), MAX_DRAWING_WIDTH);
  const { title, description } = describeStrings(design, localizer);
  const drawing = buildStringSvg(layout, t('strings.controller'), 'screen');
  const note = describeParallelStrings(layout, localizer);

  return (
    <Card variant="rows">
      <InfoRow icon={PlugZap} title={title} description={description} />
      <View style={styles.content}>
        <View accessible role="img" accessibilityLabel={t('strings.drawing', { layout: title })}>
          <SvgXml xml={drawing.svg} width={width} height={(width * drawing.height) / drawing.width} />
        </View>
        {note !== '' && (
          <AppText variant="help" tone="secondary">
            {note}
          </AppText>
        )}
      </View>
    </Card>
  );
}

/** States why there is no layout, and offers the next panel count that has one. */
function NoLayoutBanner({ project, design }: { project: Project; design: StringDesign }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const revision = useProjectRevision(project);
  const { title, description } = describeStrings(design, localizer);
  const panelCount = design.nextPanelCount;
  const action =
    panelCount === null
      ? undefined
      : {
          label: t('strings.noLayout.use', { panels: t('plan.panelCount', { count: panelCount }) }),
          isBusy: revision.isPending,
          onPress: () => revision.mutate({ equipment: { ...project.input.equipment, panelCount } }),
        };

  return (
    <>
      <AlertBanner
        severity={action ? 'warning' : 'error'}
        title={title}
        message={description}
        action={action}
      />
      {revision.isError && <OperationErrorBanner operation="reviseProject" />}
    </>
  );
}

type Props = { project: Project; design: StringDesign | null; hasInvalidInput: boolean };

export function StringCard({ project, design, hasInvalidInput }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  if (hasInvalidInput || !design) {
    return (
      <PlaceholderRow
        icon={PlugZap}
        message={t(hasInvalidInput ? 'equipment.invalid' : 'strings.placeholder')}
      />
    );
  }
  if (!design.layout) return <NoLayoutBanner project={project} design={design} />;

  const warning = project.wiring && describeLowStringVoltage(design.layout, project.wiring, localizer);
  return (
    <>
      <LayoutCard design={design} layout={design.layout} />
      {warning && <AlertBanner severity="warning" message={warning} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});

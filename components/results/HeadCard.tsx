import type { ReactElement } from 'react';
import { SvgXml } from 'react-native-svg';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { DetailList } from '@/components/ui/DetailList';
import { Figure } from '@/components/ui/Figure';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { buildHeadBarSvg, HEAD_BAR_HEIGHT } from '@/graphics/buildHeadBarSvg';
import type { Project } from '@/types/project';
import { useCardContentWidth } from '@/hooks/useContentWidth';
import { describeHeadComponents } from '@/presenters/head';

type Props = { project: Project };

export function HeadCard({ project }: Props): ReactElement {
  const localizer = useLocalizer();
  const width = useCardContentWidth();
  const components = describeHeadComponents(project, localizer);

  return (
    <Card>
      <CardHeader
        title={localizer.t('head.total')}
        subtitle={localizer.t('head.help')}
        trailing={<Figure value={project.result.tdhM} kind="head" />}
      />
      <SvgXml xml={buildHeadBarSvg(components, width)} width={width} height={HEAD_BAR_HEIGHT} />
      <DetailList details={components} />
    </Card>
  );
}

import {
  designCable,
  designStrings,
  isWiringStale,
  type CableDesign,
  type StringDesign,
} from '@/domain/wiring/wiringDesign';
import { buildStringSvg } from '@/graphics/buildStringSvg';
import type { Localizer } from '@/i18n/localizer';
import { joinPhrases } from '@/presenters/detail';
import {
  describeCable,
  describeCableWarnings,
  describeLowStringVoltage,
  describeParallelStrings,
  describeStrings,
} from '@/presenters/wiring';
import type { Project } from '@/types/project';
import { buildAlert, buildColumns, buildDetailTable, buildInstruction, buildSection } from './layout';
import { markup, trustMarkup, type Markup } from './markup';

function buildWarning(message: string): Markup {
  return markup`<p class="alert warning">${message}</p>`;
}

function buildCableSection(project: Project, design: CableDesign, localizer: Localizer): Markup {
  const { t, formatQuantity } = localizer;
  const { powerKw, voltageV, lengthM } = design.run;
  const { title, description } = describeCable(design, localizer);
  const motor = [formatQuantity(powerKw, 'powerInWatts'), formatQuantity(voltageV, 'voltage')];
  const table = buildDetailTable([
    { label: t('cable.motor'), value: joinPhrases(motor) },
    { label: t('fields.cableLengthM.label'), value: formatQuantity(lengthM, 'orderLength') },
  ]);
  const warnings = describeCableWarnings(project, design.run, localizer).map(buildWarning);
  const outcome = design.cable
    ? buildInstruction({ title, description })
    : buildAlert('error', title, description);
  return buildSection(t('cable.title'), markup`${outcome}${table}${warnings}`);
}

function buildStringSection(design: StringDesign, localizer: Localizer): Markup {
  const { t, formatQuantity } = localizer;
  const { input, layout } = design;
  const { title, description } = describeStrings(design, localizer);
  const range = [input.minVoltageV, input.maxVoltageV].map((voltageV) => formatQuantity(voltageV, 'voltage'));
  const table = buildDetailTable([
    { label: t('strings.controller'), value: range.join(' – ') },
    { label: t('fields.panelVocV.label'), value: formatQuantity(input.panelVocV, 'voltage') },
    {
      label: t('fields.minDesignTemperatureC.label'),
      value: formatQuantity(input.minDesignTemperatureC, 'temperature'),
    },
  ]);
  if (!layout)
    return buildSection(t('strings.title'), markup`${buildAlert('error', title, description)}${table}`);

  const { svg } = buildStringSvg(layout, t('strings.controller'), 'print');
  return buildSection(
    t('strings.title'),
    markup`${buildInstruction({ title, description })}<div class="strings">${trustMarkup(svg)}</div>${table}`,
  );
}

/** Null while the wiring gives neither a cable nor strings. */
export function buildWiringSection(project: Project, localizer: Localizer): Markup | null {
  const { t } = localizer;
  const { wiring } = project;
  if (!wiring) return null;

  const cableDesign = designCable(project, wiring);
  const stringDesign = designStrings(project, wiring);
  if (!cableDesign && !stringDesign) return null;

  const layout = stringDesign?.layout ?? null;
  const voltageWarning = layout && describeLowStringVoltage(layout, wiring, localizer);
  return markup`<div class="unbroken">
    ${buildColumns([
      cableDesign && buildCableSection(project, cableDesign, localizer),
      stringDesign && buildStringSection(stringDesign, localizer),
    ])}
    ${isWiringStale(project, wiring) && buildAlert('warning', t('wiring.stale.title'), t('wiring.stale.message'))}
    ${voltageWarning && buildWarning(voltageWarning)}
    <p class="note">${layout && describeParallelStrings(layout, localizer)} ${t('wiring.disclaimer')}</p>
  </div>`;
}

import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../lib/format';
import { getAxisMaximum } from './axis';

const PLOT_HEIGHT = 84;
const DATE_AXIS_HEIGHT = 20;
const DATE_LABEL_INTERVAL = 7;
const BAR_WIDTH_RATIO = 0.6;

interface DailyChartProps {
  title: string;
  mark: 'bar' | 'line';
  /** One point a day, oldest first. A null value leaves a gap. */
  points: { date: string; value: number | null }[];
}

/** Horizontal positions are percentages, so the plot stretches while its text keeps its size. */
export function DailyChart({ title, mark, points }: DailyChartProps) {
  const { t } = useTranslation('overview');
  const { formatMonthDay, formatNumber } = useFormatters();
  const axisMaximum = getAxisMaximum(Math.max(...points.map(({ value }) => value ?? 0)));
  const toWidth = (dayCount: number) => `${(100 * dayCount) / points.length}%`;
  const toX = (index: number) => toWidth(index + 0.5);
  const toY = (value: number) => PLOT_HEIGHT * (1 - value / axisMaximum);

  function renderMark(value: number, index: number) {
    const y = toY(value);
    if (mark === 'bar') {
      return (
        <rect
          x={toX(index - BAR_WIDTH_RATIO / 2)}
          y={y}
          width={toWidth(BAR_WIDTH_RATIO)}
          height={PLOT_HEIGHT - y}
          rx={2}
          className="fill-brand"
        />
      );
    }
    const previousValue = points[index - 1]?.value ?? null;
    return (
      <>
        {previousValue !== null && (
          <line
            x1={toX(index - 1)}
            y1={toY(previousValue)}
            x2={toX(index)}
            y2={y}
            className="stroke-mint stroke-2"
          />
        )}
        <circle cx={toX(index)} cy={y} r={3.5} className="fill-mint" />
      </>
    );
  }

  return (
    <figure>
      <figcaption className="mb-4 font-semibold">{title}</figcaption>
      <div className="pr-3 pl-9">
        <svg
          role="img"
          aria-label={t('activity.chartLabel', { title })}
          height={PLOT_HEIGHT + DATE_AXIS_HEIGHT}
          className="w-full overflow-visible fill-subtle text-[11px]"
        >
          {[0, axisMaximum / 2, axisMaximum].map((tick) => (
            <g key={tick}>
              <line x2="100%" y1={toY(tick)} y2={toY(tick)} className="stroke-line" />
              <text x={-8} y={toY(tick)} textAnchor="end" dominantBaseline="middle">
                {formatNumber(tick)}
              </text>
            </g>
          ))}
          {points.map(({ date, value }, index) => (
            <g key={date}>
              {value !== null && <title>{`${formatMonthDay(date)}: ${formatNumber(value)}`}</title>}
              {value !== null && renderMark(value, index)}
              {(points.length - 1 - index) % DATE_LABEL_INTERVAL === 0 && (
                <text x={toX(index)} y={PLOT_HEIGHT + DATE_AXIS_HEIGHT} textAnchor="middle">
                  {formatMonthDay(date)}
                </text>
              )}
            </g>
          ))}
        </svg>
      </div>
    </figure>
  );
}

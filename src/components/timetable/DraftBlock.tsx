import { View } from 'react-native';

import { getEntryColors } from '@/components/calendar/entryColors';
import type { ScheduleEntry } from '@/domain/schedule';
import type { MinuteOfDay } from '@/domain/time';
import { getDrawnRange, type TimetableBlock } from '@/domain/timetable';
import { useTheme } from '@/theme/ThemeProvider';

import { BlockCard } from './BlockCard';
import { getColumnFrame, getFrame } from './geometry';
import type { DragDraft } from './useBlockDrag';

const HANDLE_CLASS_NAMES = { resizeStart: '-top-0.5', resizeEnd: '-bottom-0.5' };

interface DraftBlockProps {
  block: TimetableBlock<ScheduleEntry>;
  draft: DragDraft;
  axisStart: MinuteOfDay;
}

/** The lifted copy of a dragged block, at the time that it takes when it is released. */
export function DraftBlock({ block, draft, axisStart }: DraftBlockProps) {
  const { colors } = useTheme();
  const { entry, range, mode } = draft;
  const frame = getFrame(getDrawnRange(range), axisStart);
  const outlineColor = colors[getEntryColors(entry).bar];

  return (
    <View
      testID="timetable-draft"
      className="absolute rounded-[10px]"
      style={{
        ...frame,
        ...getColumnFrame(block),
        pointerEvents: 'none',
        boxShadow: `0 0 0 2px ${outlineColor}, 0 6px 16px -4px ${colors.backdrop}`,
      }}
    >
      <BlockCard
        entry={{ ...entry, ...range }}
        height={frame.height}
        isFullWidth={block.columnCount === 1}
      />
      {mode !== 'move' && (
        <View
          className={`absolute h-2 w-12 self-center rounded-full ${HANDLE_CLASS_NAMES[mode]}`}
          style={{ backgroundColor: outlineColor }}
        />
      )}
    </View>
  );
}

import { DOTS_PER_COLUMN } from '@dalguji/core/paper/encodeSlip.js';
import { GAP_COLUMNS } from '@dalguji/core/paper/textRows.js';
import { useImperativeHandle, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useDevice } from '../../hooks/useDevice.js';
import { within } from '../../printing/timing.js';
import { colors } from '../../theme/tokens.js';
import { SlipBlocks } from './SlipBlocks.js';

const DRAW_MS = 10_000;

const nextFrame = () => new Promise(resolve => requestAnimationFrame(resolve));

// One pixel of the screen for each dot of the printer, so nothing is rescaled.
const pointsFor = dots => dots / PixelRatio.get();

// Digits as wide as the printer's own, so drawn lines keep to the printed columns.
const printerMetrics = () => ({
  textSize: pointsFor(24),
  figureSize: pointsFor(20),
  column: pointsFor(DOTS_PER_COLUMN),
  gap: pointsFor(DOTS_PER_COLUMN * GAP_COLUMNS),
});

/**
 * Stands behind the app and draws what the printer's font cannot:
 * `ref.current.draw(blocks, dots)` resolves to their pixels. One drawing at a time.
 */
export function SlipEasel({ ref }) {
  const { capture } = useDevice();
  const sheet = useRef(null);
  const count = useRef(0);
  const [drawing, setDrawing] = useState(null);

  async function captureBlocks(blocks, dots) {
    count.current += 1;
    await new Promise(onLayout =>
      setDrawing({ key: count.current, blocks, dots, onLayout }),
    );
    await nextFrame(); // layout is reported before the native views are mounted
    return capture.png(sheet, { width: dots });
  }

  useImperativeHandle(ref, () => ({
    async draw(blocks, dots) {
      const { readPng } = await import('@dalguji/core/paper/readPng.js');
      try {
        return readPng(await within(DRAW_MS, captureBlocks(blocks, dots)));
      } finally {
        setDrawing(null);
      }
    },
  }));

  if (!drawing) {
    return null;
  }
  return (
    <View aria-hidden style={styles.behind}>
      <View
        key={drawing.key}
        ref={sheet}
        collapsable={false}
        onLayout={() => drawing.onLayout()}
        style={[styles.sheet, { width: pointsFor(drawing.dots) }]}
      >
        <SlipBlocks blocks={drawing.blocks} metrics={printerMetrics()} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  behind: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  sheet: { backgroundColor: colors.card },
});

import { StyleSheet, Text, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { colors, fonts } from '../../theme/tokens.js';
import { Signature } from './Signature.js';

const SCALES = { plain: 1, bold: 1, tall: 1.3, large: 1.55 };

const lineHeightOf = (metrics, style = 'plain') =>
  Math.round(metrics.textSize * SCALES[style] * 1.45);

function SlipLine({ block, metrics }) {
  const { text, figures, widths, centered, style } = block;
  const lookOf = size => ({
    fontFamily: style === 'plain' ? fonts.korean.regular : fonts.korean.bold,
    fontSize: size * SCALES[style],
    lineHeight: lineHeightOf(metrics, style),
  });
  return (
    <View style={[styles.line, { columnGap: metrics.gap }]}>
      <Text
        allowFontScaling={false}
        lineBreakStrategyIOS="hangul-word"
        style={[
          styles.text,
          centered && styles.centered,
          lookOf(metrics.textSize),
        ]}
      >
        {text}
      </Text>
      {figures.length > 0 && (
        <View style={[styles.figures, { columnGap: metrics.gap }]}>
          {figures.map((figure, index) => (
            <Text
              key={index}
              allowFontScaling={false}
              style={[
                styles.figure,
                lookOf(metrics.figureSize),
                index > 0 && { minWidth: widths[index] * metrics.column },
              ]}
            >
              {figure}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

const SlipRule = ({ metrics: { column } }) => (
  <Svg width="100%" height={Math.round(column * 2)}>
    <Line
      x1="0"
      x2="100%"
      y1="50%"
      y2="50%"
      stroke={colors.text}
      strokeWidth={column / 8}
      strokeDasharray={[column / 2, column / 3]}
    />
  </Svg>
);

const SlipSignature = ({ block, metrics }) => (
  <Signature path={block.path} height={lineHeightOf(metrics) * 3} />
);

const PARTS = { line: SlipLine, rule: SlipRule, signature: SlipSignature };

/** A slip's blocks, at the sizes in `metrics`: {textSize, figureSize, column, gap}. */
export const SlipBlocks = ({ blocks, metrics }) =>
  blocks.map((block, index) => {
    const Part = PARTS[block.type];
    return <Part key={index} block={block} metrics={metrics} />;
  });

const styles = StyleSheet.create({
  // Wrapping sends figures below a name that leaves them no room: they are never cut.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
  },
  text: { flexGrow: 1, flexShrink: 1, color: colors.text },
  centered: { textAlign: 'center' },
  figures: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  figure: {
    color: colors.text,
    fontVariant: ['tabular-nums'],
    textAlign: 'right',
  },
});

import type { BuiltInBoard, BuiltInGrip } from '@hangboard/boards';
import { getBoardImages } from '@hangboard/boards/images';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { GripHighlight } from './board-image';

/** The width of the overlay's coordinate system. */
const VIEW_BOX_WIDTH = 1_000;
/** The outline of a thin grip is widened to this, so that it still encloses the number. */
const MIN_OUTLINE_HEIGHT = 32;
const OUTLINE_SHADOW_COLOR = '#140A05';

/** Returns the SVG path of a rounded rectangle around the origin. */
function createOutlinePath({ outline }: BuiltInGrip): string {
  const x = (outline.width * VIEW_BOX_WIDTH) / 2;
  const y = Math.max(outline.height * VIEW_BOX_WIDTH, MIN_OUTLINE_HEIGHT) / 2;
  const left = outline.leftRadius * VIEW_BOX_WIDTH;
  const right = outline.rightRadius * VIEW_BOX_WIDTH;
  return [
    `M ${-x + left} ${-y}`,
    `H ${x - right} a ${right} ${right} 0 0 1 ${right} ${right}`,
    `V ${y - right} a ${right} ${right} 0 0 1 ${-right} ${right}`,
    `H ${-x + left} a ${left} ${left} 0 0 1 ${-left} ${-left}`,
    `V ${-y + left} a ${left} ${left} 0 0 1 ${left} ${-left} Z`,
  ].join(' ');
}

interface BuiltInBoardImageProps {
  board: BuiltInBoard;
  highlight?: GripHighlight;
}

/** The rendered image, whose numbers are printed in it. Fills a parent of its aspect ratio. */
export function BuiltInBoardImage({ board, highlight }: BuiltInBoardImageProps): ReactNode {
  const viewBoxHeight = VIEW_BOX_WIDTH / board.aspectRatio;
  const selectedGrips = board.grips.filter((grip) => highlight?.gripIds.includes(grip.id));
  return (
    <>
      <Image
        source={getBoardImages(board.slug).image}
        accessibilityLabel=""
        contentFit="fill"
        allowDownscaling={false}
        cachePolicy="memory"
        style={[StyleSheet.absoluteFill, highlight?.isDimmed && styles.dimmed]}
      />
      {highlight && selectedGrips.length > 0 && (
        <Svg
          viewBox={`0 0 ${VIEW_BOX_WIDTH} ${viewBoxHeight}`}
          width="100%"
          height="100%"
          style={StyleSheet.absoluteFill}
        >
          {selectedGrips.map((grip) => {
            const path = createOutlinePath(grip);
            const translation = `translate(${grip.x * VIEW_BOX_WIDTH} ${grip.y * viewBoxHeight})`;
            return (
              <G
                key={grip.id}
                testID={`grip-outline-${grip.number}-${grip.side}`}
                transform={`${translation} rotate(${grip.outline.rotationDeg})`}
              >
                <Path
                  d={path}
                  fill="none"
                  stroke={OUTLINE_SHADOW_COLOR}
                  strokeOpacity={0.45}
                  strokeWidth={4.5}
                  vectorEffect="non-scaling-stroke"
                />
                <Path
                  d={path}
                  fill={highlight.color}
                  fillOpacity={highlight.isDimmed ? 0.4 : 0.22}
                  stroke={highlight.color}
                  strokeWidth={2.5}
                  vectorEffect="non-scaling-stroke"
                />
              </G>
            );
          })}
        </Svg>
      )}
    </>
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.5 } });

import { useState, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import type { PdfViewProps } from '../files';
import { PREVIEW_WIDTH } from '../pdf/pageMetrics';

/** A frame ignores the viewport tag, so it is laid out at full size and scaled to fit. */
function getFrameStyle({ width, height }: LayoutRectangle): CSSProperties {
  const scale = width / PREVIEW_WIDTH;
  return {
    position: 'absolute',
    width: PREVIEW_WIDTH,
    height: height / scale,
    border: 0,
    transform: `scale(${scale})`,
    transformOrigin: 'top left',
  };
}

export default function PdfView({ html, accessibilityLabel }: PdfViewProps): ReactElement {
  const [layout, setLayout] = useState<LayoutRectangle>();
  return (
    <View style={styles.container} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      {layout && layout.width > 0 && (
        <iframe
          title={accessibilityLabel}
          srcDoc={html}
          sandbox="allow-same-origin"
          style={getFrameStyle(layout)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });

import ImageOff from "lucide-react-native/icons/image-off";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Icon } from "../../../components/icon";
import { useImageUri } from "../../../hooks/use-image-uri";
import { SurfaceContext } from "../../../theme/surface";
import { overlayColors, radii } from "../../../theme/tokens";

interface ImageThumbnailProps {
  /** A store path, usually an image's `thumbPath`. */
  path: string;
  /** The accessible name. Without it the picture is decorative. */
  label?: string;
  resizeMode?: "cover" | "contain";
  /** Sets the size. */
  style?: StyleProp<ViewStyle>;
}

/** Shows a stored picture on black, or a marker when its file is missing or undecodable. */
export function ImageThumbnail({
  path,
  label,
  resizeMode = "cover",
  style,
}: ImageThumbnailProps): ReactElement {
  const { t } = useTranslation("images");
  const { data: uri, isError } = useImageUri(path);
  const [failedPath, setFailedPath] = useState<string | null>(null);

  if (isError || failedPath === path) {
    return (
      <View accessible role="img" aria-label={t("missingFile")} style={[styles.frame, style]}>
        <SurfaceContext value="dark">
          <Icon icon={ImageOff} color="textMuted" />
        </SurfaceContext>
      </View>
    );
  }
  return (
    <View aria-hidden={label === undefined} style={[styles.frame, style]}>
      {uri !== undefined && (
        <Image
          accessible={label !== undefined}
          aria-label={label}
          accessibilityIgnoresInvertColors
          source={{ uri }}
          resizeMode={resizeMode}
          onError={() => setFailedPath(path)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: overlayColors.canvas,
    borderRadius: radii.field,
  },
});

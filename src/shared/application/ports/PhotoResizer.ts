export interface ResizeOptions {
  maxDimensionPx: number;
  /** JPEG quality from 0 to 100. */
  quality: number;
}

export interface PhotoResizer {
  /** Writes an upright JPEG without metadata to a temporary file and resolves its path. Never upscales. */
  resizeToJpeg(sourcePath: string, options: ResizeOptions): Promise<string>;
}

export interface VideoRecording {
  /** When the first frame was captured, as nearly as the device reports it. */
  readonly startTimestampMs: number;
  /** Asks the recording to end. `onFinished` follows once the file is final. */
  stop(): void;
}

/** Called exactly once for each started recording. After an `error` the file may still be readable. */
export type RecordingFinishedListener = (error: Error | null) => void;

export interface VideoRecorder {
  /**
   * Records silent video to `filePath`, a `FileStore` path whose directory exists. Only one recording can run
   * at a time: rejects until the previous one has finished, and when the camera is closed.
   */
  startRecording(filePath: string, onFinished: RecordingFinishedListener): Promise<VideoRecording>;
}

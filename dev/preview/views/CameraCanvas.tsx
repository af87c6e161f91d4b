import { useEffect, useRef, type ReactElement } from 'react';
import { paintToCover } from '../camera/Picture';
import type { PreviewCamera } from '../camera/PreviewCamera';

export function CameraCanvas({ camera }: { camera: PreviewCamera }): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    let animationFrame = 0;
    const requestPaint = (): void => {
      cancelAnimationFrame(animationFrame);
      animationFrame = requestAnimationFrame(() => paintToCover(camera.picture, canvas));
    };
    const observer = new ResizeObserver(() => {
      canvas.width = canvas.clientWidth * devicePixelRatio;
      canvas.height = canvas.clientHeight * devicePixelRatio;
      requestPaint();
    });
    observer.observe(canvas);
    const unsubscribe = camera.frames.subscribe(requestPaint);
    return () => {
      unsubscribe();
      observer.disconnect();
      cancelAnimationFrame(animationFrame);
    };
  }, [camera]);

  return <canvas ref={canvasRef} className="native-view" />;
}

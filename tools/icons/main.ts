import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const IOS_ASSETS = 'ios/SafeDrivingAssistant/Images.xcassets';
const IOS_ICON_SIZE_PX = 1024;
/** 200 pt at 3x, as in SplashScreen.storyboard. */
const IOS_LAUNCH_MARK_SIZE_PX = 600;
/** An adaptive icon shows the central 72 of 108 units. This size also serves the 240 dp launch mark at 4x. */
const ANDROID_VISIBLE_SIZE_PX = 640;
const ANDROID_MARGIN_PX = ANDROID_VISIBLE_SIZE_PX / 4;

const iconSvg = readFileSync('assets/icon/app-icon.svg', 'utf8');
const markSvg = iconSvg.replace(/<rect [^>]*\/>/, '');

function renderSvg(svg: string, sizePx: number): Sharp {
  return sharp(Buffer.from(svg)).resize(sizePx, sizePx);
}

const IMAGES: Record<string, Sharp> = {
  // The App Store refuses a default icon that has an alpha channel.
  [`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`]: renderSvg(iconSvg, IOS_ICON_SIZE_PX).removeAlpha(),
  [`${IOS_ASSETS}/AppIcon.appiconset/AppIconDark.png`]: renderSvg(markSvg, IOS_ICON_SIZE_PX),
  [`${IOS_ASSETS}/AppIcon.appiconset/AppIconTinted.png`]: renderSvg(markSvg, IOS_ICON_SIZE_PX)
    .flatten()
    .greyscale(),
  [`${IOS_ASSETS}/LaunchMark.imageset/LaunchMark.png`]: renderSvg(markSvg, IOS_LAUNCH_MARK_SIZE_PX),
  'android/app/src/main/res/drawable-nodpi/app_mark.png': renderSvg(markSvg, ANDROID_VISIBLE_SIZE_PX).extend({
    top: ANDROID_MARGIN_PX,
    right: ANDROID_MARGIN_PX,
    bottom: ANDROID_MARGIN_PX,
    left: ANDROID_MARGIN_PX,
    background: 'transparent',
  }),
};

async function writeImages(): Promise<void> {
  for (const [filePath, image] of Object.entries(IMAGES)) {
    mkdirSync(path.dirname(filePath), { recursive: true });
    await image.png({ compressionLevel: 9 }).toFile(filePath);
    console.log(filePath);
  }
}

void writeImages();

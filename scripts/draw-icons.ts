// Draws the phone's launcher icons from the web icon. Run it after changing that file.
import sharp from 'sharp';

const icon = (px: number) => sharp('apps/mobile/web/icon.svg', { density: (72 * px) / 32 }).resize(px);

// iOS rounds the corners itself, and the App Store refuses an alpha channel.
await icon(1024)
  .flatten({ background: '#16161A' })
  .toFile('apps/mobile/ios/PrintShop/Images.xcassets/AppIcon.appiconset/icon.png');

for (const [density, px] of Object.entries({ mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 }))
  await icon(px).toFile(`apps/mobile/android/app/src/main/res/mipmap-${density}/ic_launcher.png`);

import sharp from 'sharp';

const iconPath = 'ios/Stickside/Images.xcassets/AppIcon.appiconset/AppIcon.png';

// iOS rounds the corners itself, and the App Store rejects an icon with an alpha channel.
await sharp('assets/logo.svg').resize(1024).flatten({ background: '#34D399' }).toFile(iconPath);
console.log(`Wrote ${iconPath}`);

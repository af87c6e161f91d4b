// The automatic installation needs a Gemfile; this project runs `pod install` directly.
module.exports = { project: { ios: { automaticPodsInstallation: false } } };

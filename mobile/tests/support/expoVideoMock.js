module.exports = { useVideoPlayer: () => ({ play() {} }), VideoView: 'VideoView' };

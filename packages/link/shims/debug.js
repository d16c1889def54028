const silent = () => {};

module.exports = () => silent;

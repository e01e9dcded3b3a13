module.exports = function createBabelConfig(api) {
    api.cache(true);
    return {
        presets: ['babel-preset-expo'],
        // Drizzle's migration journal imports .sql files as strings.
        plugins: [['inline-import', { extensions: ['.sql'] }]],
    };
};

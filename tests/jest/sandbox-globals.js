/** A global lookup is slow in jest's sandbox, so each module receives these frequently used globals as arguments. */
exports.SANDBOX_INJECTED_GLOBALS = ['Array', 'Math', 'Object'];

// The names that the patch's iOS files use, so that clang can read them on any
// machine. It shows their syntax and their use of ARC. It cannot show that
// these declarations match the platform's.
#include <cstdint>
#include <memory>
#include <string>

#define nil nullptr
#define YES true
#define NO false
typedef bool BOOL;
typedef long NSInteger;
typedef unsigned long NSUInteger;

typedef double CGFloat;
struct CGSize { CGFloat width, height; };
struct CGRect { CGSize size; };
typedef struct CGContext *CGContextRef;
typedef struct CGImage *CGImageRef;
CGSize CGSizeMake(CGFloat, CGFloat);
CGRect CGRectMake(CGFloat, CGFloat, CGFloat, CGFloat);
void CGContextSetRGBFillColor(CGContextRef, CGFloat, CGFloat, CGFloat, CGFloat);
void CGContextFillRect(CGContextRef, CGRect);
void CGContextTranslateCTM(CGContextRef, CGFloat, CGFloat);
void CGContextScaleCTM(CGContextRef, CGFloat, CGFloat);

__attribute__((objc_root_class))
@interface NSObject
+ (instancetype)new;
+ (instancetype)alloc;
- (instancetype)self;
@end
@interface NSString : NSObject
@property(readonly) NSUInteger length;
+ (instancetype)stringWithFormat:(NSString *)format, ... __attribute__((format(__NSString__, 1, 2)));
@end
@interface NSNumber : NSObject
+ (NSNumber *)numberWithInteger:(NSInteger)value;
+ (NSNumber *)numberWithDouble:(double)value;
@end
@interface NSArray : NSObject
+ (instancetype)arrayWithObjects:(const id[])objects count:(NSUInteger)count;
- (BOOL)isEqualToArray:(NSArray *)other;
@end
@interface NSMapTable<Key, Value> : NSObject
+ (NSMapTable<Key, Value> *)strongToWeakObjectsMapTable;
- (Value)objectForKey:(Key)key;
- (void)setObject:(Value)value forKey:(Key)key;
@end
@interface NSURL : NSObject
+ (NSURL *)fileURLWithPath:(NSString *)path;
@end
@interface NSDictionary : NSObject
- (unsigned long long)fileSize;
@end
@interface NSFileManager : NSObject
+ (NSFileManager *)defaultManager;
- (NSDictionary *)attributesOfItemAtPath:(NSString *)path error:(id *)error;
@end

typedef NSObject *dispatch_queue_t, *dispatch_queue_attr_t;
typedef void (^dispatch_block_t)(void);
enum dispatch_block_flags_t { DISPATCH_BLOCK_INHERIT_QOS_CLASS };
enum qos_class_t { QOS_CLASS_USER_INITIATED };
extern dispatch_queue_attr_t DISPATCH_QUEUE_SERIAL_WITH_AUTORELEASE_POOL;
extern const uint64_t DISPATCH_TIME_NOW, NSEC_PER_SEC;
dispatch_queue_attr_t dispatch_queue_attr_make_with_qos_class(dispatch_queue_attr_t, qos_class_t, int);
dispatch_queue_t dispatch_queue_create(const char *, dispatch_queue_attr_t);
dispatch_queue_t dispatch_get_main_queue();
dispatch_block_t dispatch_block_create(dispatch_block_flags_t, dispatch_block_t);
uint64_t dispatch_time(uint64_t, int64_t);
void dispatch_block_cancel(dispatch_block_t);
void dispatch_async(dispatch_queue_t, dispatch_block_t);
void dispatch_after(uint64_t, dispatch_queue_t, dispatch_block_t);

@interface UIImage : NSObject
@property(readonly) CGSize size;
@property(readonly) CGImageRef CGImage;
@end
@interface UIView : NSObject
@property CGRect bounds;
- (instancetype)initWithFrame:(CGRect)frame;
@end
@interface UIImageView : UIView
@property UIImage *image;
@end
enum UIGraphicsImageRendererFormatRange { UIGraphicsImageRendererFormatRangeStandard };
@interface UIGraphicsImageRendererFormat : NSObject
@property CGFloat scale;
@property BOOL opaque;
@property UIGraphicsImageRendererFormatRange preferredRange;
@end
@interface UIGraphicsImageRendererContext : NSObject
@property(readonly) CGContextRef CGContext;
@end
@interface UIGraphicsImageRenderer : NSObject
- (instancetype)initWithSize:(CGSize)size format:(UIGraphicsImageRendererFormat *)format;
- (UIImage *)imageWithActions:(void (^)(UIGraphicsImageRendererContext *))actions;
@end

enum PDFDisplayBox { kPDFDisplayBoxCropBox };
@interface PDFPage : NSObject
@property NSInteger rotation;
- (CGRect)boundsForBox:(PDFDisplayBox)box;
- (void)drawWithBox:(PDFDisplayBox)box toContext:(CGContextRef)context;
@end
@interface PDFDocument : NSObject
@property(readonly) BOOL isLocked;
@property(readonly) NSUInteger pageCount;
- (instancetype)initWithURL:(NSURL *)url;
- (BOOL)unlockWithPassword:(NSString *)password;
- (PDFPage *)pageAtIndex:(NSUInteger)index;
@end

namespace facebook::react {
struct ComponentDescriptorProvider {};
template <typename Descriptor> ComponentDescriptorProvider concreteComponentDescriptorProvider();
struct LayoutMetrics { CGFloat pointScaleFactor; };
struct ViewProps {};
struct ViewEventEmitter {};
struct RNPDFPdfViewComponentDescriptor;
struct RNPDFPdfViewProps : ViewProps { std::string path, password; int page; };
struct RNPDFPdfViewEventEmitter : ViewEventEmitter {
  struct OnChange { std::string message; };
  void onChange(OnChange value) const;
};
}
typedef NSInteger RNComponentViewUpdateMask;
NSString *RCTNSStringFromString(const std::string &);
std::string RCTStringFromNSString(NSString *);
@interface RCTViewComponentView : UIView {
 @protected
  facebook::react::LayoutMetrics _layoutMetrics;
  std::shared_ptr<const facebook::react::ViewProps> _props;
  std::shared_ptr<const facebook::react::ViewEventEmitter> _eventEmitter;
}
@property UIView *contentView;
- (void)finalizeUpdates:(RNComponentViewUpdateMask)updateMask;
- (void)invalidate;
@end
